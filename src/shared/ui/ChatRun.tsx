import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '../art/pet/PetAvatar';
import type { Species } from '../art/pet/types';
import { space } from '../theme/metrics';
import { Column, Row } from './Stack';

type Props = { species: Species | null; children: ReactNode };

/** Consecutive incoming messages of one sender, with the avatar beside the last. */
export function ChatRun({ species, children }: Props): ReactNode {
  return (
    <Row style={styles.run}>
      <PetAvatar species={species} size={36} />
      <Column fill gap="xs">
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  run: { alignItems: 'flex-end', paddingRight: space.xl },
});
