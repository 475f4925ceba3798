import { SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card.js';
import { FormScreen } from '../../components/common/FormScreen.js';
import { Intro } from '../../components/common/Intro.js';
import { Row } from '../../components/common/Layout.js';
import { Text } from '../../components/common/Text.js';
import { TextField } from '../../components/common/TextField.js';
import { ValueRow } from '../../components/common/ValueRow.js';
import { useAuth } from '../../context/AuthContext.js';
import { useAccountForm } from '../../hooks/useAccountForm.js';
import { colors, TOUCH_TARGET } from '../../styles/theme.js';

const RADIUS_STEP_MILES = 5;

function RadiusSlider({ control }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'serviceRadiusMiles' });
  const { min, max } = SERVICE_RADIUS_MILES;
  return (
    <Card>
      <ValueRow isTotal label="Service radius" value={`${value} mi`} tone="primary" />
      <Slider
        aria-label="Service radius in miles"
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        minimumValue={min}
        maximumValue={max}
        step={RADIUS_STEP_MILES}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Row justify="space-between">
        <Text variant="caption">{min} mi</Text>
        <Text variant="caption">{max} mi</Text>
      </Row>
    </Card>
  );
}

export function ServiceAreaScreen() {
  const { serviceRadiusMiles, baseZip, officeAddress } = useAuth().user;
  const form = useAccountForm({ serviceRadiusMiles, baseZip, officeAddress: officeAddress ?? '' });
  return (
    <FormScreen title="Service area" form={form}>
      <Intro title="Where you work" text="We tell you about every new job inside this area." />
      <RadiusSlider control={form.control} />
      <TextField
        control={form.control}
        name="baseZip"
        type="zip"
        label="Base ZIP code"
        icon="location-outline"
        hint="The center of your area."
      />
      <TextField
        control={form.control}
        name="officeAddress"
        type="address"
        label="Office address"
        icon="business-outline"
        placeholder="Street, city and ZIP"
        hint="For in-person signings. A client sees the street only after accepting your offer."
        isOptional
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET, minHeight: TOUCH_TARGET } });
