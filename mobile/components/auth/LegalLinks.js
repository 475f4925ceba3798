import { LEGAL_DOCUMENTS } from '@embossa/domain/legal/index.js';
import { useNavigation } from '@react-navigation/native';
import { Column, Row } from '../common/Layout.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';

export function LegalLinks({ text }) {
  const navigation = useNavigation();
  return (
    <Column>
      <Text variant="caption" align="center">
        {text}
      </Text>
      <Row gap="lg" justify="center" wrap>
        {Object.entries(LEGAL_DOCUMENTS).map(([slug, { title }]) => (
          <TextButton
            key={slug}
            role="link"
            variant="tag"
            label={title}
            onPress={() => navigation.navigate('Legal', { slug })}
          />
        ))}
      </Row>
    </Column>
  );
}
