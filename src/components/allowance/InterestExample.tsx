import type { ReactElement } from "react";
import type { Child } from "../../domain/child";
import { calculateInterest, type InterestTerms } from "../../domain/interest";
import { getCoinMinor } from "../../domain/money";
import { useFormatter } from "../../hooks/useFormatter";
import { CoinPile } from "../artwork/CoinPile";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Column, Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";

const EXAMPLE_COIN_COUNT = 100;

/** One month of interest on `child.balanceMinor`, or on an example balance when that is zero. */
export function InterestExample({ child, terms }: { child: Child; terms: InterestTerms }): ReactElement {
  const { currency, formatMoney, formatSignedMoney } = useFormatter();
  const { fractionDigits } = currency;
  const balanceMinor = child.balanceMinor || EXAMPLE_COIN_COUNT * getCoinMinor(fractionDigits);
  const interestMinor = calculateInterest(terms, [balanceMinor], 1, fractionDigits);
  return (
    <GradientCard childColor={child.color}>
      <Row>
        <Column gap="xs" isFilling>
          <AppText variant="label" color="onGradient">
            {`If ${child.name} keeps ${formatMoney(balanceMinor)} for a whole month, you pay`}
          </AppText>
          <AmountText variant="largeTitle" color="onGradient">
            {formatSignedMoney(interestMinor)}
          </AmountText>
        </Column>
        <CoinPile coinCount={18} size={84} />
      </Row>
    </GradientCard>
  );
}
