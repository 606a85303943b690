import { Icon } from '@Components/Icon';
import { ListCard } from '@Components/ListCard';
import { TextPrompt } from '@Components/TextPrompt';
import { useProfile } from '@Hooks/useProfile';
import { useTranslation } from '@Hooks/useTranslation';
import { profileFieldsSchema } from '@planner/core/account/profile';
import { useSession } from '@Stores/session';
import { useState } from 'react';

import { useProfileUpdate } from '../hooks/useProfileUpdate';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const email = useSession((state) => state.session?.email);
  const update = useProfileUpdate();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard
        icon="person"
        title={displayName}
        subtitle={email}
        topRight={<Icon name="create-outline" tone="muted" />}
        label={`${t('account.name')}, ${displayName}, ${email}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPrompt
          label={t('account.name')}
          autoComplete="name"
          schema={profileFieldsSchema.shape.displayName}
          value={displayName}
          onSave={(name) => update({ displayName: name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
