import { Avatar } from './Avatar.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** A photo and name, with `children` below the name. */
export function PersonRow({ person, accessory, children }) {
  return (
    <Row>
      <Avatar person={person} />
      <Column fill>
        <Text variant="heading" numberOfLines={2}>
          {person.displayName}
        </Text>
        {children}
      </Column>
      {accessory}
    </Row>
  );
}
