import type { PropsWithChildren } from 'react';
import { onGradient, type gradients } from '@/constants/theme';
import { GradientCard } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface AmountCardProps {
  gradient: keyof typeof gradients;
  label: string;
  /** Already formatted. */
  amount: string;
  caption?: string;
}

/** A screen's main figure. `children` go below it. */
export function AmountCard({
  gradient,
  label,
  amount,
  caption,
  children,
}: PropsWithChildren<AmountCardProps>) {
  return (
    <GradientCard gradient={gradient}>
      <Stack gap={2}>
        <Stack accessible role="group" aria-label={`${label}: ${amount}`} gap={2}>
          <Text color={onGradient}>{label}</Text>
          <Text variant="figure" color={onGradient}>
            {amount}
          </Text>
        </Stack>
        {caption ? (
          <Text weight="semibold" color={onGradient}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      {children}
    </GradientCard>
  );
}
