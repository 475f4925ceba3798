import { buildContactSection, LEGAL_DOCUMENTS } from '@embossa/domain/legal/index.js';
import { Card } from '../../components/common/Card.js';
import { Header } from '../../components/common/Header.js';
import { Hero } from '../../components/common/Hero.js';
import { Row } from '../../components/common/Layout.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { Seal } from '../../components/common/Seal.js';
import { Text } from '../../components/common/Text.js';
import { useOperator } from '../../hooks/account.js';
import packageInfo from '../../package.json';
import { colors } from '../../styles/theme.js';

export function LegalScreen({ route }) {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.slug];
  const operator = useOperator();
  return (
    <Screen header={<Header title={title} />} offlineConsequence="This page is saved in the app.">
      <ScrollContent>
        <Hero>
          <Row gap="lg">
            <Seal size={52} />
            <Text variant="strong" color={colors.onDark}>
              {summary}
            </Text>
          </Row>
        </Hero>
        {(operator ? [...sections, buildContactSection(operator)] : sections).map(
          ({ heading, paragraphs }) => (
            <Card key={heading} title={heading}>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} color={colors.secondary} selectable>
                  {paragraph}
                </Text>
              ))}
            </Card>
          ),
        )}
        <Text variant="caption" align="center">
          Embossa {packageInfo.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
