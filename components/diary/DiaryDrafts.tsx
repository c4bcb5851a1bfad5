import { useNav } from '@/hooks/useNav';
import { confirmAndDiscard, useDrafts } from '@/services/drafts';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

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
