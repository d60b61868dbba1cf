// SQL that searches units for a substring of the serial, model, position on site or site name.
import { SERIAL_PATTERN } from '@cellhaul/domain';
import sql from 'sql-template-tag';
import { buildSearchCondition } from '../database/fragments.js';

const MIN_SERIAL_LENGTH = 4;

// Archived units can share a serial, so the id completes the sort key.
export const SORT_COLUMNS = sql`units.serial_key, units.id`;

// Each step is one lookup in units_model_index. SELECT DISTINCT would read every unit.
const MODELS = sql`(
  WITH RECURSIVE models (model) AS (
    SELECT min(model) FROM units WHERE archived_at IS NULL
    UNION ALL
    SELECT (SELECT min(model) FROM units WHERE archived_at IS NULL AND model > models.model)
    FROM models
    WHERE model IS NOT NULL
  )
  SELECT model FROM models
) AS models`;

/**
 * A serial contains `search` if it starts with it, or contains it after the first character. The two are separate
 * because whole production batches share a start: that is one range of a B-tree, but thousands of trigram matches.
 */
function buildFieldConditions(search) {
  // Trigrams treat a space as a dash, so "e 25" would otherwise fetch the serials that contain "-25".
  const canBeInSerial = SERIAL_PATTERN.test(search.padEnd(MIN_SERIAL_LENGTH, '0'));
  return {
    serialStart: sql`starts_with(units.serial_key, lower(${search} COLLATE "C"))`,
    serialRest: canBeInSerial ? buildSearchCondition(sql`substr(units.serial_key, 2)`, search) : sql`FALSE`,
    sitePosition: buildSearchCondition(sql`lower(units.site_position)`, search),
    model: buildSearchCondition(sql`lower(model)`, search),
    siteName: buildSearchCondition(sql`lower(sites.name)`, search),
  };
}

/** A condition that tests one unit at a time, for a list that another filter keeps short. */
export function buildUnitMatchCondition(search) {
  const { serialStart, serialRest, sitePosition, model, siteName } = buildFieldConditions(search);
  return sql`(
    ${serialStart} OR ${serialRest} OR ${sitePosition} OR ${model}
    OR units.site_id IN (SELECT id FROM sites WHERE ${siteName})
  )`;
}

function selectFirstUnits(condition, rowCount) {
  return sql`(SELECT ${SORT_COLUMNS} FROM units WHERE ${condition} ORDER BY ${SORT_COLUMNS} LIMIT ${rowCount})`;
}

/**
 * Selects the first `rowCount` units whose `column` is one of the results of `valueQuery`, with a limited index scan
 * for each value. Only the `rowCount` values whose first unit sorts first can contribute to them.
 */
function selectFirstUnitsByValue(column, valueQuery, { listCondition, rowCount }) {
  const condition = sql`${listCondition} AND ${column} = matches.value`;
  return sql`(
    SELECT ${SORT_COLUMNS}
    FROM (
      SELECT value FROM (${valueQuery}) AS matches (value), LATERAL ${selectFirstUnits(condition, 1)} AS units
      ORDER BY ${SORT_COLUMNS} LIMIT ${rowCount}
    ) AS matches, LATERAL ${selectFirstUnits(condition, rowCount)} AS units
    ORDER BY ${SORT_COLUMNS} LIMIT ${rowCount}
  )`;
}

/**
 * A condition that includes the first `rowCount` matches among the units of `listCondition`, none of them archived.
 * An OR across the fields can use no index, so each field is searched in its own limited branch.
 */
export function buildFleetSearchCondition(search, range) {
  const { serialStart, serialRest, sitePosition, model, siteName } = buildFieldConditions(search);
  const selectMatches = (condition) => selectFirstUnits(sql`${range.listCondition} AND ${condition}`, range.rowCount);
  return sql`units.id = ANY(ARRAY(
    SELECT id FROM (
      ${selectMatches(serialStart)}
      UNION ALL ${selectMatches(serialRest)}
      UNION ALL ${selectMatches(sitePosition)}
      UNION ALL ${selectFirstUnitsByValue(sql`units.model`, sql`SELECT model FROM ${MODELS} WHERE ${model}`, range)}
      UNION ALL ${selectFirstUnitsByValue(sql`units.site_id`, sql`SELECT id FROM sites WHERE ${siteName}`, range)}
    ) AS candidates
  ))`;
}
