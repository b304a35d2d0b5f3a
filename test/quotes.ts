import { mm } from '../src/domain/lengths';
import { QuoteParts } from '../src/stores/quotes/parts';
import { Pricing } from '../src/stores/quotes/pricing';

const BRIEFLY = { rectangles: 1, shapes: 1 };

export const option = (widthMm, priceCents = null) => ({ width: mm(widthMm), priceCents, priceUnit: 'm' });

/** Opens a quote as its pricing screen does. `make` stands for the maker of every assembly in it. */
export async function openPricing(loft, quoteId, make, searchMs = BRIEFLY) {
  const quote = await loft.read('quoteToPrice', quoteId);
  const parts = new QuoteParts(quote, () => make, 'metric');
  const pricing = new Pricing(quote, parts, searchMs);
  const tryOn = (cloths) => pricing.layOut(cloths).then(() => pricing.resultsOf(cloths));
  return {
    cloths: parts.startingCloths(mm(1370), 'm'),
    tryOn,
    save: (cloths) => tryOn(cloths).then(() => loft.database.run(pricing.saving(cloths))),
    pricing,
  };
}

/** Prices the whole of a quote in one cloth, on the first of these options. */
export async function price(loft, quoteId, options, make) {
  const { cloths, save } = await openPricing(loft, quoteId, make);
  return save([{ parts: cloths.flatMap(({ parts }) => parts), oneWay: false, options, chosen: 0 }]);
}
