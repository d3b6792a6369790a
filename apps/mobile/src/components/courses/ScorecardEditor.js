import { sumBy } from '@pipit/domain/common';
import { HOLE_COUNTS, PARS } from '@pipit/domain/courses';
import PropTypes from 'prop-types';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  Field,
  Figure,
  Row,
  SegmentedControl,
  Text,
  TextField,
} from '../../design-system/index.js';
import { holePropType } from '../propTypes.js';

export const HOLE_COUNT_OPTIONS = HOLE_COUNTS.map((value) => ({ value, label: `${value} holes` }));

const PAR_OPTIONS = PARS.map((value) => ({ value, label: String(value) }));

const styles = StyleSheet.create({
  holeColumn: { width: 36 },
  parColumn: { flex: 1 },
  indexColumn: { width: 64 },
  indexInput: { textAlign: 'center' },
});

/** Edits a draft from `useScorecardDraft`. With `hasFixedPars`, only stroke indexes can change. */
export function ScorecardEditor({
  draft: { holes, setHoleCount, changeHole },
  hasFixedPars = false,
}) {
  const inputsByHoleNumber = useRef({});

  return (
    <>
      {!hasFixedPars && (
        <Field label="Holes">
          <SegmentedControl
            label="Holes"
            options={HOLE_COUNT_OPTIONS}
            value={holes.length}
            onChange={setHoleCount}
          />
        </Field>
      )}
      <Card gap="sm">
        <Row gap="sm" align="flex-end">
          <Text variant="caption" color="textSecondary" style={styles.holeColumn}>
            Hole
          </Text>
          <Text
            variant="label"
            align="center"
            style={styles.parColumn}
          >{`Par ${sumBy(holes, (hole) => hole.par)}`}</Text>
          <Text variant="caption" color="textSecondary" align="center" style={styles.indexColumn}>
            Stroke index
          </Text>
        </Row>
        {holes.map(({ number, par, strokeIndex }) => (
          <Row key={number} gap="sm">
            <Figure size={22} style={styles.holeColumn}>
              {number}
            </Figure>
            <Column isFlexible>
              {hasFixedPars ? (
                <Text color="textSecondary" align="center">{`Par ${par}`}</Text>
              ) : (
                <SegmentedControl
                  label={`Par of hole ${number}`}
                  options={PAR_OPTIONS}
                  value={par}
                  onChange={(value) => changeHole(number, { par: value })}
                />
              )}
            </Column>
            <View style={styles.indexColumn}>
              <TextField
                ref={(input) => {
                  inputsByHoleNumber.current[number] = input;
                }}
                label={`Stroke index of hole ${number}`}
                isLabelHidden
                value={String(strokeIndex ?? '')}
                placeholder="–"
                inputMode="numeric"
                maxLength={2}
                selectTextOnFocus
                enterKeyHint={number < holes.length ? 'next' : 'done'}
                style={styles.indexInput}
                onSubmitEditing={() => inputsByHoleNumber.current[number + 1]?.focus()}
                onChangeText={(text) =>
                  changeHole(number, { strokeIndex: Number.parseInt(text, 10) || null })
                }
              />
            </View>
          </Row>
        ))}
      </Card>
    </>
  );
}

ScorecardEditor.propTypes = {
  draft: PropTypes.shape({
    holes: PropTypes.arrayOf(holePropType),
    setHoleCount: PropTypes.func,
    changeHole: PropTypes.func,
  }).isRequired,
  hasFixedPars: PropTypes.bool,
};
