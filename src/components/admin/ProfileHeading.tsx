import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface ProfileHeadingProps {
  name: string;
  details: string;
  tone?: Tone;
  chip: ReactNode;
}

/** The top of a company's or a staff member's screen. */
export function ProfileHeading({ name, details, tone, chip }: ProfileHeadingProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.heading}>
      <Avatar name={name} tone={tone} size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
          {isNarrow && chip}
        </View>
      </View>
      {!isNarrow && chip}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 2 },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
