import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ComposerState } from '../../hooks/useComposer';
import { createStyles } from '../../theme/createStyles';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { AttachmentButton } from '../documents/AttachmentButton';
import { AttachmentDraftList } from '../documents/AttachmentDraftList';

interface ComposerProps {
  composer: ComposerState;
  placeholder: string;
  sendLabel: string;
}

/** The input of a comment or a message. */
export function Composer({ composer, placeholder, sendLabel }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, setText, attachments, maxLength, excessLength, canSend, sendDraft } = composer;

  return (
    <>
      <AttachmentDraftList draft={attachments} />
      {excessLength > 0 ? (
        <Notice tone="danger" text={t('overLimit', { count: excessLength, maxLength })} />
      ) : null}
      <View style={styles.row}>
        <AttachmentButton draft={attachments} />
        <AppTextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant={canSend ? 'primary' : 'soft'}
          accessibilityLabel={sendLabel}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -10 },
  input: {
    flex: 1,
    minHeight: layout.touchTarget,
    maxHeight: 120,
    marginRight: spacing.sm,
    paddingHorizontal: layout.cardPadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: layout.touchTarget / 2,
    backgroundColor: colors.background,
  },
}));
