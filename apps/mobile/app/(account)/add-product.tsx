export { AddProductScreen as default } from '@/features/add-product/add-product-screen';
