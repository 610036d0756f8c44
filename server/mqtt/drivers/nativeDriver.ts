import { formatCommandTopic, parseDeviceTopic, reportSchema } from '@fanstead/domain/schemas/nativeProtocol';
import type { Driver, DriverConnection } from './driver';
import { parseJsonPayload } from './parseJsonPayload';

function matchesTopicFilter(topicFilter: string, topic: string): boolean {
  const filterLevels = topicFilter.split('/');
  const topicLevels = topic.split('/');
  const coversAllLevels = filterLevels.at(-1) === '#' || filterLevels.length === topicLevels.length;
  return coversAllLevels && filterLevels.every((level, index) => ['#', '+', topicLevels[index]].includes(level));
}

export function createNativeDriver(connection: DriverConnection): Driver {
  const topicFilters = new Set<string>();
  return {
    handleSubscription: (topicFilter) => topicFilters.add(topicFilter),
    decodeMessage(topic, payload) {
      const hardwareId = parseDeviceTopic(topic, 'state');
      if (hardwareId === null) throw new Error('topic must be devices/<hardwareId>/state');
      return [{ hardwareId, report: parseJsonPayload(reportSchema, payload) }];
    },
    sendCommand({ hardwareId, message }) {
      const topic = formatCommandTopic(hardwareId);
      const isSubscribed = [...topicFilters].some((topicFilter) => matchesTopicFilter(topicFilter, topic));
      if (isSubscribed) connection.publishMessage(topic, JSON.stringify(message));
    },
    close: () => topicFilters.clear(),
  };
}
