// The Billing interface. An app store version replaces `localBilling` here and changes no screen.
//
//   getStatus()     resolves to { pro, proUntil, canPurchase, testOnly }
//   purchasePro()   buys Pro and hands the receipt to the server, which alone sets the tier
//   cancelInfo()    resolves to { title, text, cancel }; `cancel()` is null where the app cannot do it
export { localBilling as billing } from './localBilling';
