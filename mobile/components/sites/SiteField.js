// An optional site field, bound to the enclosing form by `name`. The form value is the site's id.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useSheet } from '../../hooks/sheets.js';
import { unitText } from '../../locales/units.js';
import { joinDetails } from '../../utils/formatting.js';
import { ChoiceField } from '../forms/Field.js';
import { SiteSheet } from './SiteSheet.js';

export function SiteField({ name, label, initialSiteName, onSelect }) {
  const { field, fieldState } = useController({ name });
  const [siteName, setSiteName] = useState(initialSiteName);
  const { sheet, openSheet } = useSheet();

  function selectSite(site) {
    field.onChange(site?.id ?? null);
    setSiteName(joinDetails(site?.name, site?.region));
    onSelect?.(site);
  }

  const chooseSite = () =>
    openSheet(SiteSheet, { selectedId: field.value, noneLabel: unitText.noSite, onSelect: selectSite });
  return (
    <>
      <ChoiceField
        label={label}
        isOptional
        text={siteName}
        placeholder={unitText.noSite}
        error={fieldState.error}
        onPress={chooseSite}
      />
      {sheet}
    </>
  );
}
