import {act, renderAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import RemovableRowList from '../../components/layout/RemovableRowList';
import {ReduceMotionContext, TIMINGS} from '../../styles/motion';

function NameList({names, isMotionReduced = false}) {
  return (
    <ReduceMotionContext value={isMotionReduced}>
      <RemovableRowList
        data={names}
        keyExtractor={name => name}
        renderItem={({item}) => <Text>{item}</Text>}
      />
    </ReduceMotionContext>
  );
}

async function removeBen(options) {
  jest.useFakeTimers();
  await renderAsync(<NameList names={['Ana', 'Ben', 'Cal']} {...options} />);
  await screen.rerenderAsync(<NameList names={['Ana', 'Cal']} {...options} />);
}

function queryMountedRow(name) {
  return screen.queryByText(name, {includeHiddenElements: true});
}

it('keeps a removed row mounted while it animates out', async () => {
  await removeBen();

  expect(queryMountedRow('Ben')).toBeOnTheScreen();
});

it('hides only the removed row from screen readers', async () => {
  await removeBen();

  expect(screen.getAllByText(/./).map(row => row.props.children)).toEqual([
    'Ana',
    'Cal',
  ]);
});

it('unmounts a removed row after the animation', async () => {
  await removeBen();

  await act(() => jest.advanceTimersByTimeAsync(TIMINGS.standard.duration));

  expect(queryMountedRow('Ben')).toBeNull();
});

it('unmounts a removed row at once under reduce motion', async () => {
  await removeBen({isMotionReduced: true});

  expect(queryMountedRow('Ben')).toBeNull();
});
