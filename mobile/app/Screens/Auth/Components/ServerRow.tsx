import { Row } from '@Components/Row';
import { TextPrompt } from '@Components/TextPrompt';
import { useTranslation } from '@Hooks/useTranslation';
import { serverUrlSchema } from '@planner/core/account/serverUrl';
import { Refusal } from '@planner/core/refusals/refusal';
import { CAN_CHOOSE_SERVER } from '@Services/serverAddress';
import { usePreferences } from '@Stores/preferences';
import { useSession } from '@Stores/session';
import { useState } from 'react';

export function requireServer(): void {
  if (!useSession.getState().serverUrl) throw new Refusal('serverUrlRequired');
}

function chooseServer(serverUrl: string): void {
  usePreferences.setState({ serverUrl });
  useSession.setState({ serverUrl });
}

export function ServerRow() {
  const { t } = useTranslation();
  const serverUrl = useSession((state) => state.serverUrl);
  const [isEditing, setIsEditing] = useState(false);
  if (!CAN_CHOOSE_SERVER) return null;
  return (
    <>
      <Row
        icon="server-outline"
        title={t('account.server.title')}
        subtitle={serverUrl || t('account.server.unset')}
        hasAlert={!serverUrl}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPrompt
          label={t('account.server.address')}
          hint={t('account.server.hint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          schema={serverUrlSchema}
          value={serverUrl}
          onSave={chooseServer}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
