import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { useStorageUserId } from '@/hooks/app/useUser';
import { useDraftText } from '@/hooks/chat/useDraftText';
import { useTypingSignal } from '@/hooks/chat/useTypingSignal';
import { enqueueMessage } from '@/lib/chat/outbox';
import { formatCount } from '@/lib/format/numbers';
import type { CompressedImage } from '@/lib/images';
import { countCharacters } from '@/lib/typed-input';
import { AttachmentPreview } from './AttachmentPreview';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_FIELD_HEIGHT = 132;

interface ComposerProps {
  threadId: string;
  image: CompressedImage | undefined;
  onAddImage(): void;
  onChangeImage(image: CompressedImage | undefined): void;
  onSend(): void;
}

export function Composer({
  threadId,
  image,
  onAddImage,
  onChangeImage,
  onSend,
}: ComposerProps): ReactNode {
  const { t } = useLingui();
  const userId = useStorageUserId();
  const showError = useErrorToast();
  const signalTyping = useTypingSignal(threadId);
  const [text, setText] = useDraftText(threadId);

  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const length = formatCount(characterCount);
  const maxLength = formatCount(MAX_MESSAGE_LENGTH);

  function changeText(nextText: string): void {
    setText(nextText);
    signalTyping(nextText !== '');
  }

  function sendMessage(): void {
    enqueueMessage(userId, threadId, { text: text.trim(), image }).then(onSend, (error) => {
      setText(text);
      onChangeImage(image);
      showError(error);
    });
    // Clearing before the write finishes keeps a second tap from sending the message twice.
    changeText('');
    onChangeImage(undefined);
  }

  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      {image && <AttachmentPreview image={image} onRemove={() => onChangeImage(undefined)} />}
      {isTooLong && (
        <Notice
          message={t`The limit is ${maxLength} characters and you wrote ${length}. Shorten your message or send it in parts.`}
        />
      )}
      <View className="flex-row items-end gap-2.5">
        <View className="pb-[3px]">
          <IconButton icon="image-outline" label={t`Add an image`} onPress={onAddImage} />
        </View>
        <View className="flex-1">
          <TextField
            label={t`Write your message`}
            isLabelHidden
            placeholder={t`Write your message`}
            value={text}
            onChangeText={changeText}
            multiline
            style={{ maxHeight: MAX_FIELD_HEIGHT }}
          />
        </View>
        <View className="pb-[3px]">
          <IconButton
            icon="send"
            variant="filled"
            label={t`Send`}
            isDisabled={isTooLong || (characterCount === 0 && !image)}
            onPress={sendMessage}
          />
        </View>
      </View>
    </View>
  );
}
