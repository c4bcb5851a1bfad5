import { formatDay } from '@chalkline/domain/dates';
import { dotted } from '@chalkline/domain/words';
import { useSections } from '@/hooks/useChoices';
import { useNav } from '@/hooks/useNav';
import { confirmAndDiscard, useDrafts } from '@/services/drafts';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

export function DiaryDrafts() {
  const nav = useNav();
  const sections = useSections().data;
  const drafts = useDrafts((state) => state.drafts).filter(({ kind }) => kind === 'diary');
  return drafts.map((draft) => (
    <Card key={draft.key}>
      {draft.refusal ? (
        <Banner tone="danger" message="Not sent" detail={draft.refusal} />
      ) : (
        <Badge tone="warning" icon="cloud-upload" label="Waiting to send" />
      )}
      <Stack gap={4}>
        <Text variant="caption" muted>
          {dotted(
            formatDay(String(draft.input.date)),
            sections?.find(({ id }) => id === draft.input.sectionId)?.label,
          )}
        </Text>
        <Text variant="large" weight="bold">
          {String(draft.input.title)}
        </Text>
      </Stack>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label="Edit draft"
          onPress={() => nav.go('NewDiaryEntry', { draftKey: draft.key })}
        />
        <Button compact variant="danger" label="Discard draft" onPress={() => confirmAndDiscard(draft)} />
      </Row>
    </Card>
  ));
}
