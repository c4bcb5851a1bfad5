import { useNav } from '@/hooks/useNav';
import { discardDraft, useDrafts, type Draft } from '@/services/drafts';
import { confirm } from '@/services/feedback';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export async function confirmAndDiscard(draft: Draft) {
  const question = {
    title: 'Discard this draft?',
    message: 'It has not been sent.',
    action: 'Discard',
    destructive: true,
  };
  if (await confirm(question)) await discardDraft(draft);
}

export function DiaryDrafts() {
  const nav = useNav();
  const drafts = useDrafts((state) => state.drafts).filter(({ kind }) => kind === 'diary');
  return drafts.map((draft) => (
    <Card key={draft.key}>
      {draft.refusal ? (
        <Banner tone="danger" message="Not sent" detail={draft.refusal} />
      ) : (
        <Badge tone="warning" icon="cloud-upload" label="Waiting to send" />
      )}
      <Text variant="large" weight="bold">
        {String(draft.input.title)}
      </Text>
      <Row>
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
