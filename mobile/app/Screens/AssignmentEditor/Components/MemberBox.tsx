import type { InputProps } from '@Components/Form/FieldFrame';
import { FieldOpener } from '@Components/Form/FieldOpener';
import { OptionSearch } from '@Components/OptionSearch';
import { useMembers } from '@Hooks/useTeam';
import { useTranslation } from '@Hooks/useTranslation';
import { errorMessage } from '@Locales/errorMessage';
import { useState } from 'react';

type Props = Omit<InputProps<string>, 'label'> & { companyId: string };

export function MemberBox({ companyId, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data, error: fault, refetch } = useMembers(companyId);
  const options = data?.members.map(({ id, name }) => ({ value: id, label: name }));
  const label = t('companies.editor.member');

  return (
    <>
      <FieldOpener
        icon="person-outline"
        label={label}
        text={options?.find((option) => option.value === value)?.label}
        error={!options && fault ? errorMessage(fault) : error}
        onPress={() => {
          if (!options) void refetch();
          setIsChoosing(true);
        }}
      />
      {isChoosing && options && (
        <OptionSearch
          title={label}
          {...{ options, value, onChange }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
