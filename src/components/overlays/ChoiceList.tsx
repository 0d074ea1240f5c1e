import type { ReactElement } from 'react';
import { DividedList } from '../DividedList';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import type { ChoicesRequest } from './useOverlays';

export function ChoiceList<Value extends string>({
  choices,
  selectedValue,
  onSelect,
}: Omit<ChoicesRequest<Value>, 'title'>): ReactElement {
  const isMenu = selectedValue === undefined;
  return (
    <DividedList>
      {choices.map(({ value, ...row }) => {
        const isSelected = value === selectedValue;
        return (
          <ListRow
            key={value}
            {...row}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : isSelected}
            trailing={
              !isMenu && (
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'outline'}
                />
              )
            }
            onPress={() => onSelect(value)}
          />
        );
      })}
    </DividedList>
  );
}
