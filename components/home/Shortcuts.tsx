import { StyleSheet, useWindowDimensions } from 'react-native';
import { radius } from '@/constants/theme';
import { useWide } from '@/contexts/appearance';
import { openScreen } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { getShortcutGroups } from '@/navigators/shortcuts';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { Grid, Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const maxColumnCount = 4;
/** The window width that a column needs for its longest word. */
const minWidthPerColumn = 90;

export function Shortcuts() {
  const groups = getShortcutGroups(useProfile().user);
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const groupColumnCount = Math.min(maxColumnCount, Math.floor(width / (minWidthPerColumn * fontScale)) || 1);
  const sideBySide = wide && groups.length > 1;
  return (
    <Section title="Shortcuts">
      <Grid columnCount={sideBySide ? 2 : 1}>
        {groups.map(({ heading, shortcuts }, index) => (
          <Card key={index} style={styles.group}>
            {heading ? (
              <Text role="heading" aria-level={3} weight="semibold" muted style={styles.heading}>
                {heading}
              </Text>
            ) : null}
            <Grid columnCount={wide && !sideBySide ? 6 : groupColumnCount} gap={0} keepColumns>
              {shortcuts.map(({ name, title, topic }) => (
                <Touchable key={name} label={title} onPress={() => openScreen(name)} style={styles.tile}>
                  <IconCircle {...topic} />
                  <Text variant="caption" weight="semibold" align="center">
                    {title}
                  </Text>
                </Touchable>
              ))}
            </Grid>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, gap: 0, padding: 6 },
  heading: { paddingHorizontal: 10, paddingTop: 6 },
  tile: { alignItems: 'center', gap: 6, paddingVertical: 10, borderRadius: radius.control },
});
