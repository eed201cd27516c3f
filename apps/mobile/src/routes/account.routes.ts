import { ReceiptScreen } from '@screens/member/ReceiptScreen';
import { ShopScreen } from '@screens/member/ShopScreen';

import { defineScreen } from './defineScreen';

export const accountRoutes = {
  Shop: defineScreen({ path: 'shop', title: 'shop.title', component: ShopScreen }),
  Receipt: defineScreen({
    path: 'receipts/:id',
    title: 'shop.receipt.title',
    component: ReceiptScreen,
  }),
};
