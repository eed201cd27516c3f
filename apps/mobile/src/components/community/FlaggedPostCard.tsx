import type { FlaggedPost } from '@center/core/contracts';
import { memo, useState, type ReactElement } from 'react';

import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';

import { DecisionDialog, type Decision } from './DecisionDialog';
import { PostContent } from './PostContent';

export const FlaggedPostCard = memo(function FlaggedPostCard({
  post,
}: {
  post: FlaggedPost;
}): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const [decision, setDecision] = useState<Decision>();
  const isPending = post.reports.length > 0;
  const toShow = post.hidden ? 'restore' : 'keepVisible';
  const toHide = post.hidden ? 'keepHidden' : 'hide';

  return (
    <Card testID="flagged-post">
      <PostContent post={post} />
      {isPending && (
        <View className="bg-warning-soft gap-1 rounded-2xl p-3">
          <Text variant="label" weight="bold" color="warning-ink">
            {t('community.review.reports', { count: post.reports.length })}
          </Text>
          {post.reports.map(({ reason }, index) => (
            <Text key={index} variant="small" color="ink">
              {t('community.review.reason', { reason })}
            </Text>
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          label={t(`community.decision.${toShow}.action`)}
          disabled={!online}
          onPress={() => setDecision(toShow)}
          className="grow"
        />
        {isPending && (
          <Button
            compact
            variant="danger"
            label={t(`community.decision.${toHide}.action`)}
            disabled={!online}
            onPress={() => setDecision(toHide)}
            className="grow"
          />
        )}
      </View>
      {decision && (
        <DecisionDialog id={post.id} decision={decision} onClose={() => setDecision(undefined)} />
      )}
    </Card>
  );
});
