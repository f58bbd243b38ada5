import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Suspense } from 'react';
import { Text } from 'react-native';
import { atom, RecoilRoot, useRecoilValue } from 'recoil';

// These tests fail when patches/recoil+0.7.7.patch is not applied.

test.each(['cjs', 'es', 'native'])(
  'the %s build does not read internals that React 19 removed',
  build => {
    const source = readFileSync(
      join(__dirname, `../../../node_modules/recoil/${build}/index.js`),
      'utf8',
    );

    expect(source.includes('__SECRET_INTERNALS_DO_NOT_USE')).toBe(false);
  },
);

test('a component that suspends on an atom renders once the atom has a value', async () => {
  let resolveValue;
  const pendingAtom = atom({
    key: 'pending',
    default: new Promise(resolve => (resolveValue = resolve)),
  });
  const AtomValue = () => <Text>{useRecoilValue(pendingAtom)}</Text>;
  await renderAsync(
    <RecoilRoot>
      <Suspense>
        <AtomValue />
      </Suspense>
    </RecoilRoot>,
  );
  await act(async () => resolveValue('resolved'));

  expect(screen.getByText('resolved')).toBeOnTheScreen();
});
