import { Avatar } from './Avatar.js';
import { HeadingRow } from './HeadingRow.js';

export function PersonRow({ person, ...props }) {
  return <HeadingRow leading={<Avatar person={person} />} title={person.displayName} {...props} />;
}
