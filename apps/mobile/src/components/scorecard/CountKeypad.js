import { createRange } from '@pipit/domain/common';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Button, Column, Sheet } from '../../design-system/index.js';
import { formatCount } from '../../utils/format.js';
import { KeyRow } from './KeyRow.js';

function renderKeyRows(keys, columnCount) {
  return (
    <Column style={{ gap: 6 }}>
      {createRange(0, Math.ceil(keys.length / columnCount) - 1).map((rowIndex) => (
        <KeyRow
          key={rowIndex}
          keys={keys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        />
      ))}
    </Column>
  );
}

/** One-tap keys for the `usualCounts` of `noun`, and a last key that offers `allCounts`. */
export function CountKeypad({
  noun,
  value,
  usualCounts,
  allCounts,
  columnCount,
  canClear = true,
  getCaption,
  onChange,
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasUnusualValue = value !== null && !usualCounts.includes(value);

  const selectCount = (count) => {
    setIsSheetOpen(false);
    onChange(count);
  };
  const buildKey = (count) => ({
    label: formatCount(count, noun),
    figure: count,
    isSelected: count === value,
    onPress: () => selectCount(count),
  });
  const otherKey = {
    label: `Other number of ${noun}s`,
    figure: hasUnusualValue ? value : '···',
    caption: getCaption && 'Other',
    isSelected: hasUnusualValue,
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      {renderKeyRows(
        [
          ...usualCounts.map((count) => ({ ...buildKey(count), caption: getCaption?.(count) })),
          otherKey,
        ],
        columnCount,
      )}
      {isSheetOpen && (
        <Sheet title={`How many ${noun}s?`} onClose={() => setIsSheetOpen(false)}>
          {renderKeyRows(allCounts.map(buildKey), allCounts.length % 5 === 0 ? 5 : 6)}
          {canClear && value !== null && (
            <Button
              label={`Clear ${noun}s`}
              variant="dangerLink"
              onPress={() => selectCount(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

CountKeypad.propTypes = {
  noun: PropTypes.string.isRequired,
  value: PropTypes.number,
  usualCounts: PropTypes.arrayOf(PropTypes.number).isRequired,
  allCounts: PropTypes.arrayOf(PropTypes.number).isRequired,
  columnCount: PropTypes.number.isRequired,
  canClear: PropTypes.bool,
  getCaption: PropTypes.func,
  onChange: PropTypes.func.isRequired,
};
