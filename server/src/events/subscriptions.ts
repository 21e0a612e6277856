import type { Topic } from "./topic";

/** A two-way index between topics and their subscribers. */
export class Subscriptions<Subscriber> {
  private readonly subscribersByTopic = new Map<Topic, Set<Subscriber>>();
  private readonly topicsBySubscriber = new Map<Subscriber, Topic[]>();

  getSubscribers(topic: Topic): Iterable<Subscriber> {
    return this.subscribersByTopic.get(topic) ?? [];
  }

  replaceTopics(subscriber: Subscriber, topics: Topic[]): void {
    this.removeSubscriber(subscriber);
    this.topicsBySubscriber.set(subscriber, topics);
    for (const topic of topics) {
      const subscribers = this.subscribersByTopic.get(topic) ?? new Set();
      this.subscribersByTopic.set(topic, subscribers.add(subscriber));
    }
  }

  removeSubscriber(subscriber: Subscriber): void {
    for (const topic of this.topicsBySubscriber.get(subscriber) ?? []) {
      const subscribers = this.subscribersByTopic.get(topic);
      subscribers?.delete(subscriber);
      if (subscribers?.size === 0) this.subscribersByTopic.delete(topic);
    }
    this.topicsBySubscriber.delete(subscriber);
  }
}
