/** Brands that share their system software share a `guideId`. */
export interface ManufacturerGuide {
  brand: string
  guideId: 'samsung' | 'xiaomi' | 'huawei' | 'oppo' | 'vivo'
}

const GUIDES: readonly ManufacturerGuide[] = [
  { brand: 'Samsung', guideId: 'samsung' },
  { brand: 'Xiaomi', guideId: 'xiaomi' },
  { brand: 'Huawei', guideId: 'huawei' },
  { brand: 'Honor', guideId: 'huawei' },
  { brand: 'OPPO', guideId: 'oppo' },
  { brand: 'OnePlus', guideId: 'oppo' },
  { brand: 'realme', guideId: 'oppo' },
  { brand: 'vivo', guideId: 'vivo' },
]

/** `manufacturer` is `Build.MANUFACTURER`, whose letter case varies. */
export function findManufacturerGuide(
  manufacturer: string
): ManufacturerGuide | undefined {
  return GUIDES.find(
    ({ brand }) => brand.toLowerCase() === manufacturer.toLowerCase()
  )
}
