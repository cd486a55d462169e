import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import type { AttachmentDraft } from '../../hooks/documents/useAttachmentDraft';
import { IconButton } from '../common/IconButton';
import { FileSourceSheet } from './FileSourceSheet';

interface AttachmentButtonProps {
  draft: AttachmentDraft;
  style?: StyleProp<ViewStyle>;
}

/** The composer's paperclip, with the sheet of file sources that it opens. */
export function AttachmentButton({ draft, style }: AttachmentButtonProps): ReactElement {
  const { t } = useTranslation('documents');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton
        icon={Paperclip}
        accessibilityLabel={t('attach.toComposer')}
        isDisabled={draft.picker.isCopying}
        onPress={openSheet}
        style={style}
      />
      <FileSourceSheet
        isVisible={isSheetVisible}
        title={t('attach.fileTitle')}
        picker={draft.picker}
        onSelect={draft.addFiles}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
