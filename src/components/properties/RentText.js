import { formatRentAmount } from '../../../functions/domain/rent.js';
import { colors } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

/** The rent in the large `variant`, followed by its period in small text. */
export function RentText({ property, variant, style }) {
  return (
    <AppText variant={variant} weight="bold" style={style}>
      {formatRentAmount(property)}
      <AppText variant="label" color={colors.secondary}>
        {` /\u00a0${property.rentPeriod}`}
      </AppText>
    </AppText>
  );
}
