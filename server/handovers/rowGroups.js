// Splits a table into groups of rows. Each group is printed on one page, under its own column names.

// Heights are estimates, in plain rows of about 11 mm. A page holds 24.
const MAX_GROUP_HEIGHT = 8;
const TIMELINE_ROW_HEIGHT = 0.5;
const PHOTO_ROW_HEIGHT = 3;

function estimateRowHeight({ toStage, readings, notes = [], photoRows = [] }) {
  if (toStage) return TIMELINE_ROW_HEIGHT;
  return (readings?.length ?? 1) + notes.length + photoRows.length * PHOTO_ROW_HEIGHT;
}

export function groupRows(rows) {
  const groups = [];
  let groupHeight = Infinity;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row);
    if (groupHeight + rowHeight > MAX_GROUP_HEIGHT) {
      groups.push([]);
      groupHeight = 0;
    }
    groups.at(-1).push(row);
    groupHeight += rowHeight;
  }
  return groups;
}
