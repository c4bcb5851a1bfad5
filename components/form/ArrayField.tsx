import type { ReactNode } from 'react';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Labeled, type LabelProps } from '../ui/Input';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useFormField, type FieldProps } from './fields';

interface ArrayFieldProps<Item> extends FieldProps<LabelProps> {
  /** Singular, capitalised: "Unit" gives "Unit 1", "Add unit" and "Remove unit 1". */
  itemName: string;
  createItem(items: Item[]): Item;
  /** `itemPath` is the field name of the item, such as `units.0`. */
  renderItem(itemPath: string, index: number): ReactNode;
  maxItemCount?: number;
  reorderable?: boolean;
  /** Puts each item in a titled card, for items with more fields than fit on one line. */
  boxed?: boolean;
}

export function ArrayField<Item>({
  name,
  itemName,
  createItem,
  renderItem,
  maxItemCount = Infinity,
  reorderable,
  boxed,
  ...labelProps
}: ArrayFieldProps<Item>) {
  const { value, error, setValue } = useFormField<Item[]>(name);
  const items = value ?? [];
  const noun = itemName.toLowerCase();
  const omitItem = (index: number) => items.filter((_, itemIndex) => itemIndex !== index);

  function moveItemUp(item: Item, index: number) {
    const reorderedItems = omitItem(index);
    reorderedItems.splice(index - 1, 0, item);
    setValue(reorderedItems);
  }

  return (
    <Labeled {...labelProps} error={error}>
      <Stack gap={8}>
        {items.map((item, index) => {
          const row = (
            <Row key={index} gap={4} align={boxed ? 'center' : 'flex-start'}>
              <Stack grow>
                {boxed ? (
                  <Text weight="bold">{`${itemName} ${index + 1}`}</Text>
                ) : (
                  renderItem(`${name}.${index}`, index)
                )}
              </Stack>
              {reorderable && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${noun} ${index + 1} up`}
                  disabled={index === 0}
                  onPress={() => moveItemUp(item, index)}
                />
              )}
              <IconButton
                icon="trash-outline"
                label={`Remove ${noun} ${index + 1}`}
                onPress={() => setValue(omitItem(index))}
              />
            </Row>
          );
          if (!boxed) return row;
          return (
            <Card key={index}>
              {row}
              {renderItem(`${name}.${index}`, index)}
            </Card>
          );
        })}
        {items.length < maxItemCount && (
          <Button
            variant="secondary"
            icon="add"
            label={`Add ${noun}`}
            onPress={() => setValue([...items, createItem(items)])}
          />
        )}
      </Stack>
    </Labeled>
  );
}
