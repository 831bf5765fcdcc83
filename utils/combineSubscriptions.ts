/** Returns one function that ends all of `subscriptions`. */
export function combineSubscriptions(subscriptions: (() => void)[]): () => void {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
