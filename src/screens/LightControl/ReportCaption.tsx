import {useEffect, useState, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/text/AppText';
import type {LightState} from '../../domain/device';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatLightState} from '../../utils/formatLightState';

const CLOCK_INTERVAL_MS = 15_000;

function formatAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / 60_000);
  if (minuteCount < 1) {
    return 'just now';
  }
  return minuteCount < 60 ? `${minuteCount} min ago` : `${Math.floor(minuteCount / 60)} h ago`;
}

interface ReportCaptionProps {
  state: LightState;
}

/** Says what the light last reported, and when. */
export const ReportCaption: FC<ReportCaptionProps> = ({state}) => {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <AppText variant="caption" color={colors.textSecondary} style={styles.caption}>
      {`The light reported: ${formatLightState(state).toLowerCase()} · ${formatAge(nowMs - state.reportedAtMs)}`}
    </AppText>
  );
};

const styles = StyleSheet.create({
  caption: {marginTop: spacing.xs, textAlign: 'center'},
});
