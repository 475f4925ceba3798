import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme.js';
import { Avatar } from '../common/Avatar.js';
import { Hero } from '../common/Hero.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

// A longer name is set smaller, so that it wraps between its words.
const LARGE_NAME_MAX_LENGTH = 20;

export function ProfileHero({ person, eyebrow, onChangePhoto, children }) {
  const nameVariant = person.displayName.length > LARGE_NAME_MAX_LENGTH ? 'heading' : 'figure';
  const photo = (
    <View style={styles.ring}>
      <Avatar person={person} size={68} />
    </View>
  );
  return (
    <Hero>
      <Row>
        {onChangePhoto ? (
          <Touchable aria-label="Change photo" onPress={onChangePhoto}>
            {photo}
            <View style={styles.cameraBadge}>
              <Icon name="camera" size={14} color={colors.navyDeep} />
            </View>
          </Touchable>
        ) : (
          photo
        )}
        <Column fill>
          <Text variant="eyebrow" color={colors.gold}>
            {eyebrow}
          </Text>
          <Text variant={nameVariant} color={colors.onDark} role="heading">
            {person.displayName}
          </Text>
          {children}
        </Column>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.round, borderWidth: 3, borderColor: colors.gold },
  cameraBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
});
