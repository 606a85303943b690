import { useTranslation } from '@Hooks/useTranslation';
import { usePreferences } from '@Stores/preferences';
import { useMemo, useState } from 'react';

import { OptionSearch } from '../OptionSearch';
import { Row } from '../Row';
import { PLACE_SETTINGS, placeOptions, type PlaceSetting } from './placeOptions';

interface Props {
  values: Record<PlaceSetting, string>;
  onChange: (setting: PlaceSetting, value: string) => void;
}

const SETTINGS = Object.keys(PLACE_SETTINGS) as PlaceSetting[];

/** The region, time zone and currency, each opening a list to search. */
export function PlaceRows({ values, onChange }: Props) {
  const { t } = useTranslation();
  const language = usePreferences((state) => state.locale);
  const [open, setOpen] = useState<PlaceSetting | null>(null);
  const options = useMemo(() => (open ? placeOptions(open, language) : []), [open, language]);

  return (
    <>
      {SETTINGS.map((setting) => (
        <Row
          key={setting}
          icon={PLACE_SETTINGS[setting].icon}
          title={t(`account.${setting}`)}
          subtitle={PLACE_SETTINGS[setting].nameOf(values[setting], language)}
          onPress={() => setOpen(setting)}
        />
      ))}
      {open && (
        <OptionSearch
          title={t(`account.${open}`)}
          options={options}
          value={values[open]}
          onChange={(value) => onChange(open, value)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
