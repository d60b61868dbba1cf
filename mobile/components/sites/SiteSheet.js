// A bottom sheet that picks a site.
import { useSiteList } from '../../hooks/sites.js';
import { siteText } from '../../locales/sites.js';
import { SearchSheet } from '../feedback/SearchSheet.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';

/** The row with `noneLabel` calls `onSelect(null)`. */
export function SiteSheet({ selectedId, noneLabel, onSelect, onClose }) {
  function renderChoice(site) {
    const selectSite = () => {
      onClose();
      onSelect(site);
    };
    return (
      <Row
        role="radio"
        isChecked={selectedId === (site?.id ?? null)}
        title={site?.name ?? noneLabel}
        detail={site?.region}
        onPress={selectSite}
      />
    );
  }

  return (
    <SearchSheet
      title={siteText.detailTitle}
      searchLabel={siteText.search}
      useList={useSiteList}
      emptyState={{ icon: 'location', ...siteText.empty }}
      renderHeader={() => <Section>{renderChoice(null)}</Section>}
      renderItem={renderChoice}
      onClose={onClose}
    />
  );
}
