import { Column, Row, SpreadRow } from './Layout.js';
import { Text } from './Text.js';

/** `accessory` shares the title's line while it fits. `leading` and `trailing` are centered. */
export function HeadingRow({ leading, title, accessory, trailing, children }) {
  return (
    <Row>
      {leading}
      <Column fill>
        <SpreadRow>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {accessory}
        </SpreadRow>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
