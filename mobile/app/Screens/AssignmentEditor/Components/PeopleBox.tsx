import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog';
import { Checkbox } from '@Components/Form/Checkbox';
import type { InputProps } from '@Components/Form/FieldFrame';
import { FieldOpener } from '@Components/Form/FieldOpener';
import { Inline } from '@Components/Stack';
import { useLargeText } from '@Hooks/useLargeText';
import { useNameFilter } from '@Hooks/useNameFilter';
import { type TakenSlots, useMembers } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { errorMessage } from '@Locales/errorMessage';
import type { Member } from '@planner/core/companies/membership';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

const NAMES_SHOWN = 3;
const LIST_HEIGHT = 400;

interface Props extends Omit<InputProps<string[]>, 'label'> {
  companyId: string;
  taken: TakenSlots;
  dateCount: number;
}

/** Chooses one or more members, and says who is free at the chosen time. */
export function PeopleBox({ companyId, error, ...choice }: Props) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data, error: fault, refetch } = useMembers(companyId);
  const names = (data?.members ?? [])
    .filter(({ id }) => choice.value.includes(id))
    .map(({ name }) => name);
  const text =
    names.length > NAMES_SHOWN
      ? t('companies.editor.peopleCount', { count: names.length })
      : names.join(', ');

  return (
    <>
      <FieldOpener
        icon="people-outline"
        label={t('companies.editor.people')}
        text={text || undefined}
        error={!data && fault ? errorMessage(fault) : error}
        onPress={() => {
          if (!data) void refetch();
          setIsChoosing(true);
        }}
      />
      {isChoosing && data && (
        <PeopleDialog {...choice} members={data.members} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

type DialogProps = Omit<Props, 'companyId'> & { members: Member[]; onClose: () => void };

function PeopleDialog({ members, value, onChange, taken, dateCount, onClose }: DialogProps) {
  const { t } = useTranslation();
  // Ordered once, so that no row moves under a finger.
  const [ordered] = useState(() => {
    const rank = ({ id }: Member) => (value.includes(id) ? -1 : (taken?.get(id)?.length ?? 0));
    return [...members].sort((a, b) => rank(a) - rank(b));
  });
  const isLargeText = useLargeText();
  const { found, field } = useNameFilter(ordered);

  function availability({ id }: Member) {
    const count = taken?.get(id)?.length;
    if (count === undefined) return null;
    if (count === 0) return <Badge tone="success" label={t('companies.editor.free')} />;
    const label = dateCount > 1 ? t('companies.editor.busyDates', { count }) : t('companies.busy');
    return <Badge tone="warning" label={label} />;
  }

  return (
    <Dialog title={t('companies.editor.people')} onClose={onClose} scrolls={false}>
      {field}
      <FlatList
        data={found}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={field ? styles.longList : styles.list}
        ListEmptyComponent={<AppText tone="muted">{t('common.noMatches')}</AppText>}
        renderItem={({ item }) => (
          <Inline wrap spread gap="xxs">
            <View style={isLargeText ? styles.wholeLine : styles.name}>
              <Checkbox
                label={item.name}
                value={value.includes(item.id)}
                onChange={(isOn) =>
                  onChange(isOn ? [...value, item.id] : value.filter((id) => id !== item.id))
                }
              />
            </View>
            {availability(item)}
          </Inline>
        )}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  longList: { flexShrink: 1, height: LIST_HEIGHT },
  wholeLine: { width: '100%' },
  name: { flexGrow: 1, flexBasis: '60%' },
});
