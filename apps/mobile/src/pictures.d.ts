/** Metro turns an imported picture into a reference that `Image` and `Asset` take. */
declare module "*.png" {
  const asset: number;
  export default asset;
}
