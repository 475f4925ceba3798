import { useController } from 'react-hook-form';
import { MODE_ICONS } from '../../utils/icons.js';
import { ChoiceTile } from '../common/ChoiceCard.js';
import { Row } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { TextField } from '../common/TextField.js';
import { AddressField } from './AddressField.js';

export function LocationStep({ form: { control } }) {
  const { field: mode } = useController({ control, name: 'mode' });
  const isMobile = mode.value === 'mobile';
  return (
    <>
      <Row align="stretch" role="radiogroup" aria-label="Signing mode">
        <ChoiceTile
          icon={MODE_ICONS.mobile}
          title="Mobile"
          detail="The notary comes to you"
          isSelected={isMobile}
          onPress={() => mode.onChange('mobile')}
        />
        <ChoiceTile
          icon={MODE_ICONS.in_person}
          title="In person"
          detail="You go to the notary's office"
          isSelected={!isMobile}
          onPress={() => mode.onChange('in_person')}
        />
      </Row>
      <AddressField control={control} mode={mode.value} />
      <TextField
        control={control}
        name="arrivalDetails"
        label="Arrival details"
        placeholder={isMobile ? "Signer's name, room, gate code" : "Signer's name, access needs"}
        isOptional
        multiline
      />
      <Notice
        icon="lock-closed-outline"
        text="Only the notary you accept sees the street and these details. Everyone else sees the city and ZIP code."
      />
    </>
  );
}
