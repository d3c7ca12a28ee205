import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/ui/TextField';
import { UploadForm } from '@/components/uploads/UploadForm';
import { VideoField } from '@/components/uploads/VideoField';
import { useFileField } from '@/hooks/uploads/useFileField';
import { formatFraction } from '@/lib/format/numbers';
import { countCharacters } from '@/lib/typed-input';
import { submitReel } from '@/lib/uploads/submissions';
import { validateLength } from '@/lib/validation';

const MAX_CAPTION_LENGTH = 200;

export default function ReelUploadScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const video = useFileField('reel');
  const [caption, setCaption] = useState('');
  const captionError = validateLength(i18n, caption, MAX_CAPTION_LENGTH);

  return (
    <UploadForm
      title={t`New reel`}
      submitLabel={t`Publish reel`}
      fileFields={[video]}
      hasTypedText={caption !== ''}
      validate={() => video.requireFile() && !captionError}
      submit={() => submitReel(caption, caption.trim() || t`New reel`, video.file!)}
    >
      <VideoField
        field={video}
        hint={t`Up to 90 seconds and 100 MB. Upright video looks best.`}
        aspectRatio={1}
      />
      <TextField
        label={t`Caption`}
        placeholder={t`What will students learn from this clip?`}
        value={caption}
        onChangeText={setCaption}
        hint={formatFraction(countCharacters(caption), MAX_CAPTION_LENGTH)}
        error={captionError}
        multiline
        style={{ minHeight: 88 }}
      />
    </UploadForm>
  );
}
