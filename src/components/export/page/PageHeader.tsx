import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {getContentWidthPt, type Paper} from '../../../services/export/paper';
import {colors} from '../../../theme/colors';
import {estimateLines, estimateTextHeightPt} from './estimateLines';
import {PAGE_TEXT_VARIANTS, type PageTextVariant} from './pageMetrics';
import {PageText} from './PageText';
import type {Page, PageHeading} from './pageTypes';

const DETAILS_WIDTH_PT = 190;
const MAX_DETAILS_HEIGHT_PT = 3 * PAGE_TEXT_VARIANTS.caption.lineHeightPt;
const BUSINESS_GAP_PT = 10;
const RULE = {marginTopPt: 8, heightPt: 1.5, marginBottomPt: 14};

function getTitleWidthPt(paper: Paper): number {
  return getContentWidthPt(paper) - DETAILS_WIDTH_PT;
}

function getTitleVariant(title: string, paper: Paper): PageTextVariant {
  return estimateLines(title, 'title', getTitleWidthPt(paper)).length > 1 ? 'heading' : 'title';
}

function hasBusinessDetails(heading: PageHeading): boolean {
  return heading.businessName !== '' || heading.businessContact !== '';
}

/** Returns an upper bound on the height of the PageHeader that shows `heading`. */
export function getHeaderHeightPt(heading: PageHeading, paper: Paper): number {
  const {businessName, businessContact, projectName, title} = heading;
  const businessHeightPt =
    estimateTextHeightPt(businessName, 'bodyStrong', getContentWidthPt(paper)) +
    estimateTextHeightPt(businessContact, 'caption', getContentWidthPt(paper)) +
    (hasBusinessDetails(heading) ? BUSINESS_GAP_PT : 0);
  const titleHeightPt =
    estimateTextHeightPt(projectName, 'subtitle', getTitleWidthPt(paper)) +
    estimateTextHeightPt(title, getTitleVariant(title, paper), getTitleWidthPt(paper));
  const ruleHeightPt = RULE.marginTopPt + RULE.heightPt + RULE.marginBottomPt;
  return businessHeightPt + Math.max(titleHeightPt, MAX_DETAILS_HEIGHT_PT) + ruleHeightPt;
}

interface PageHeaderProps {
  page: Page;
  scale: number;
}

export const PageHeader: FC<PageHeaderProps> = ({page: {heading, detailLines, paper}, scale}) => (
  <View>
    {hasBusinessDetails(heading) && (
      <View style={{marginBottom: BUSINESS_GAP_PT * scale}}>
        <PageText scale={scale} variant="bodyStrong" color={colors.primary}>
          {heading.businessName}
        </PageText>
        <PageText scale={scale} variant="caption" color={colors.textSecondary}>
          {heading.businessContact}
        </PageText>
      </View>
    )}
    <View style={styles.titleRow}>
      <View style={{width: getTitleWidthPt(paper) * scale}}>
        <PageText scale={scale} variant="subtitle" color={colors.textSecondary}>
          {heading.projectName}
        </PageText>
        <PageText scale={scale} variant={getTitleVariant(heading.title, paper)}>
          {heading.title}
        </PageText>
      </View>
      <View style={styles.details}>
        {detailLines.map(line => (
          <PageText
            key={line}
            scale={scale}
            variant="caption"
            color={colors.textSecondary}
            style={styles.detailLine}>
            {line}
          </PageText>
        ))}
      </View>
    </View>
    <View
      style={[
        styles.rule,
        {
          height: RULE.heightPt * scale,
          marginTop: RULE.marginTopPt * scale,
          marginBottom: RULE.marginBottomPt * scale,
        },
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'flex-end'},
  details: {flex: 1},
  detailLine: {textAlign: 'right'},
  rule: {backgroundColor: colors.primary},
});
