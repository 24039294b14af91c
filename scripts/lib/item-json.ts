import type { ItemFields } from '@/domain/catalogue/pricelist';
import { DECIMALS, decimalText, type Price } from '@/domain/numbers/decimal';

export const priceJson = (value: Price | null) =>
  value === null ? null : decimalText(value, DECIMALS.price, DECIMALS.cents);

/** An item as the pricelist command prints it. What few items have is left out where it is blank. */
export function itemJson(item: ItemFields) {
  return {
    code: item.code || null,
    description: item.description,
    unit: item.unit,
    price: priceJson(item.unitPrice),
    category: item.category || null,
    cost: priceJson(item.cost) ?? undefined,
    packSize: item.packSize === null ? undefined : decimalText(item.packSize, DECIMALS.quantity),
    listPrice: priceJson(item.listPrice) ?? undefined,
    discountGroup: item.discountGroup || undefined,
    taxRate: item.taxRate === null ? undefined : decimalText(item.taxRate, DECIMALS.percent),
    breaks:
      item.breaks.length === 0
        ? undefined
        : item.breaks.map((each) => ({
            from: decimalText(each.from, DECIMALS.quantity),
            price: priceJson(each.price),
          })),
    labour: priceJson(item.labour) ?? undefined,
    material: priceJson(item.material) ?? undefined,
    parentText: item.parentText || undefined,
    longText: item.longText || undefined,
    barcode: item.barcode || undefined,
    makerCode: item.makerCode || undefined,
  };
}
