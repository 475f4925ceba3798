import {
  LANGUAGES,
  OTHER_DOCUMENT_TYPE,
  STANDARD_DOCUMENT_TYPES,
} from '@embossa/domain/catalog.js';
import { SIGNER_COUNT, WITNESS_COUNT } from '@embossa/domain/limits.js';
import { useController } from 'react-hook-form';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { getDocumentIcon } from '../../utils/icons.js';
import { RowGroup } from '../common/Card.js';
import { ChoiceRow, ChoiceTile } from '../common/ChoiceCard.js';
import { FieldError } from '../common/Field.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { ListRow } from '../common/ListRow.js';
import { SelectSheet } from '../common/SelectSheet.js';
import { Stepper } from '../common/Stepper.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/TextField.js';

const TILE_ROWS = [STANDARD_DOCUMENT_TYPES.slice(0, 2), STANDARD_DOCUMENT_TYPES.slice(2)];
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: value }));

function DocumentTypePicker({ control }) {
  const { field: documentType, fieldState } = useController({ control, name: 'documentType' });
  const { field: isOther } = useController({ control, name: 'isOtherDocument' });

  function selectType(type) {
    isOther.onChange(type === OTHER_DOCUMENT_TYPE);
    documentType.onChange(type === OTHER_DOCUMENT_TYPE ? '' : type);
  }

  const buildChoiceProps = (type) => {
    const isSelected = isOther.value ? type === OTHER_DOCUMENT_TYPE : type === documentType.value;
    return {
      icon: getDocumentIcon(type),
      title: type,
      isSelected,
      onPress: () => !isSelected && selectType(type),
    };
  };
  return (
    <>
      <Column gap="md" role="radiogroup" aria-label="Document type">
        {TILE_ROWS.map((types) => (
          <Row key={types[0]} align="stretch">
            {types.map((type) => (
              <ChoiceTile key={type} {...buildChoiceProps(type)} />
            ))}
          </Row>
        ))}
        <ChoiceRow {...buildChoiceProps(OTHER_DOCUMENT_TYPE)} />
      </Column>
      {isOther.value ? (
        <TextField
          control={control}
          name="documentType"
          label="Name of the document"
          placeholder="Vehicle title, travel consent…"
          autoFocus={!documentType.value}
        />
      ) : (
        <FieldError message={fieldState.error?.message} />
      )}
    </>
  );
}

export function DocumentStep({ form: { control } }) {
  const { field: signers } = useController({ control, name: 'signerCount' });
  const { field: witnesses } = useController({ control, name: 'witnessCount' });
  const { field: language } = useController({ control, name: 'language' });
  const languageSheet = useDisclosure();
  return (
    <>
      <DocumentTypePicker control={control} />
      <RowGroup>
        <Stepper
          label="Signers"
          detail="People who will sign"
          range={SIGNER_COUNT}
          value={signers.value}
          onChange={signers.onChange}
        />
        <Stepper
          label="Witnesses"
          detail="For the notary to bring"
          range={WITNESS_COUNT}
          value={witnesses.value}
          onChange={witnesses.onChange}
        />
        <ListRow title="Language" detail="Spoken by the signers" onPress={languageSheet.open}>
          <Row fill gap="sm" justify="flex-end">
            <Text variant="strong" align="right">
              {language.value}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Row>
        </ListRow>
      </RowGroup>
      {languageSheet.isOpen && (
        <SelectSheet
          title="Language"
          options={LANGUAGE_OPTIONS}
          value={language.value}
          onChange={language.onChange}
          onClose={languageSheet.close}
        />
      )}
    </>
  );
}
