import { fonts } from './index';
import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

export const fontAssets = {
  [fonts.regular]: interRegular,
  [fonts.medium]: interMedium,
  [fonts.semiBold]: interSemiBold,
  [fonts.bold]: interBold,
};
