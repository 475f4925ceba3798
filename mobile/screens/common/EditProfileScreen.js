import { LANGUAGES } from '@embossa/domain/catalog.js';
import { BIO_MAX_LENGTH } from '@embossa/domain/limits.js';
import { useController } from 'react-hook-form';
import { Chip } from '../../components/common/Chip.js';
import { Field } from '../../components/common/Field.js';
import { FormScreen } from '../../components/common/FormScreen.js';
import { Intro } from '../../components/common/Intro.js';
import { Row } from '../../components/common/Layout.js';
import { TextField } from '../../components/common/TextField.js';
import { useAuth } from '../../context/AuthContext.js';
import { useAccountForm } from '../../hooks/useAccountForm.js';

function LanguagePicker({ control }) {
  const {
    field: { value: languages, onChange },
  } = useController({ control, name: 'languages' });
  const toggleLanguage = (toggled) =>
    onChange(
      languages.includes(toggled)
        ? languages.filter((language) => language !== toggled)
        : [...languages, toggled],
    );
  return (
    <Field label="Languages you speak">
      <Row gap="sm" wrap>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            role="checkbox"
            label={language}
            isSelected={languages.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function EditProfileScreen() {
  const { role, displayName, bio, languages } = useAuth().user;
  const isNotary = role === 'notary';
  const form = useAccountForm({ displayName, ...(isNotary && { bio: bio ?? '', languages }) });
  return (
    <FormScreen title="Edit profile" form={form}>
      <Intro
        title={isNotary ? 'Introduce yourself' : 'Your name'}
        text={
          isNotary
            ? 'Clients read this when they compare offers.'
            : 'Notaries see only your first name.'
        }
      />
      <TextField control={form.control} name="displayName" type="name" label="Full name" />
      {isNotary && (
        <>
          <TextField
            control={form.control}
            name="bio"
            label="Bio"
            placeholder="Your experience, and the signings you do best"
            limit={BIO_MAX_LENGTH}
            isOptional
            multiline
          />
          <LanguagePicker control={form.control} />
        </>
      )}
    </FormScreen>
  );
}
