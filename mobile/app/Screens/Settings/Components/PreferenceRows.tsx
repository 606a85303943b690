import { LanguageTabs } from '@Components/Account/LanguageTabs';
import { PLACE_SETTINGS } from '@Components/Account/placeOptions';
import { PlaceRows } from '@Components/Account/PlaceRows';
import { Banner } from '@Components/Banner';
import { useAction } from '@Hooks/useAction';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { minuteOfDayAt, timeZoneSchema } from '@planner/core/time/zones';
import { deviceLocale } from '@Services/deviceLocale';

import { useProfileUpdate } from '../hooks/useProfileUpdate';

export function PreferenceRows() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { run: update } = useAction(useProfileUpdate());
  const deviceZone = timeZoneSchema.catch(profile.timeZone).parse(deviceLocale().timeZone);
  const now = Date.now();
  const isAway = minuteOfDayAt(now, deviceZone) !== minuteOfDayAt(now, profile.timeZone);

  return (
    <>
      <LanguageTabs onChange={(locale) => update({ locale })} />
      <PlaceRows values={profile} onChange={(setting, value) => update({ [setting]: value })} />
      {isAway && (
        <Banner
          icon="airplane"
          message={t('settings.zoneDiffers', { zone: PLACE_SETTINGS.timeZone.nameOf(deviceZone) })}
          action={{
            label: t('settings.useDeviceZone'),
            onPress: () => update({ timeZone: deviceZone }),
          }}
        />
      )}
    </>
  );
}
