import { useTranslation } from '@Hooks/useTranslation';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';

interface Props extends FieldProps {
  /** The current value in words. */
  text: string | undefined;
  placeholder?: string;
  onPress: () => unknown;
}

/** A field whose value is chosen somewhere else, such as in a dialog. */
export function FieldOpener({ text, placeholder, onPress, ...field }: Props) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const shown = text ?? placeholder ?? t('common.choose');
  return (
    <FieldFrame {...field}>
      <Tappable label={`${field.label}, ${shown}`} onPress={onPress} style={styles.opener}>
        <AppText tone={text ? 'normal' : 'muted'} style={styles.openerText}>
          {shown}
        </AppText>
        {!field.half && <Icon name="chevron-down" size="small" tone="muted" />}
      </Tappable>
    </FieldFrame>
  );
}
