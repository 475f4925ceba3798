import { useStoredState } from '../../hooks/useStoredState.js';
import { formatWitnessCount } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { Checkbox } from '../common/Checkbox.js';
import { Column } from '../common/Layout.js';
import { Text } from '../common/Text.js';

function listChecklistItems({ viewerRole, witnessCount }) {
  if (viewerRole === 'client')
    return [
      'Photo ID for every signer',
      'The whole document, not yet signed',
      'Every signer there in person',
    ];
  return [
    'Seal and journal',
    'Notes and documents read',
    witnessCount > 0 && `${formatWitnessCount(witnessCount)} to bring`,
  ].filter(Boolean);
}

export function ReadyChecklist({ job }) {
  const [checkedItems, setCheckedItems] = useStoredState(`checklist:${job.id}`, []);
  const items = listChecklistItems(job);
  const toggleItem = (item, isChecked) =>
    setCheckedItems(
      isChecked ? [...checkedItems, item] : checkedItems.filter((checked) => checked !== item),
    );
  return (
    <Card
      title="Get ready"
      accessory={
        <Text variant="caption">
          {checkedItems.length} of {items.length}
        </Text>
      }
    >
      <Column>
        {items.map((item) => (
          <Checkbox
            key={item}
            label={item}
            isChecked={checkedItems.includes(item)}
            onChange={(isChecked) => toggleItem(item, isChecked)}
          />
        ))}
      </Column>
      <Text variant="caption">A practical reminder, not legal advice.</Text>
    </Card>
  );
}
