import { StyleSheet, useWindowDimensions } from 'react-native';
import { useWide } from '@/contexts/appearance';
import { openScreen } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { getShortcuts } from '@/navigators/screens';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Grid, Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function Shortcuts() {
  const { user } = useProfile();
  const wide = useWide();
  const phoneColumnCount = useWindowDimensions().fontScale > 1.2 ? 2 : 3;
  return (
    <Section title="Shortcuts">
      <Grid columnCount={wide ? 6 : phoneColumnCount} gap={8}>
        {getShortcuts(user).map(({ name, title, topic }) => (
          <Touchable key={name} label={title} onPress={() => openScreen(name)} style={styles.fill}>
            <Card style={[styles.fill, styles.tile]}>
              <IconCircle {...topic} />
              <Text variant="caption" weight="semibold" align="center">
                {title}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: { alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 12 },
});
