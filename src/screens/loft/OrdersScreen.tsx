import { upperFirst } from 'es-toolkit/string';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import type { OrderList } from '../../data/queries/orders';
import { formatNeed } from '../../domain/lengths';
import { lowDetail, orderDetail, orderText, orderTitle, withoutRollDetail } from '../../files/orderText';
import { outletOf } from '../../stores/outlet';
import { liveOrderList } from '../../stores/week';
import { Button, EmptyState, Row, Screen, Text, useToast, useUnits } from '../../ui';
import { Swatch } from '../../ui/drawings/Swatch';
import { ReadFailure } from '../common/Loaded';
import { useLoft, useWatched } from '../common/loft';
import { useToday } from '../common/useToday';
import { useGo } from '../routes';
import { Few } from './Few';

function Contents({ orders, moves, low, withoutRoll }: OrderList) {
  const { system } = useUnits();
  const go = useGo();
  const openProject = (id: string) => go.navigate('Project', { id });
  const openRoll = (id: string) => go.navigate('Roll', { id });
  return (
    <>
      {!orders.length && !withoutRoll.length && (
        <EmptyState
          icon="cloth"
          title="Nothing to order for the jobs"
          message="The loft has the cloth for every panel."
        />
      )}
      <Few items={orders} most={Infinity}>
        {(order) => (
          <Row
            chevron
            title={orderTitle(order, system)}
            leading={<Swatch color={order.color} size={28} />}
            onPress={() => openRoll(order.rollId)}
          >
            <Text variant="detail">{orderDetail(order, system)}</Text>
            {order.jobs.map(({ id, projectName, length }) => (
              <Text key={id} variant="detail" color="text">
                {`For ${projectName}: ${formatNeed(length, system)}`}
              </Text>
            ))}
            {order.mayNest && <Text variant="detail">Plan the cut first: it may take less.</Text>}
          </Row>
        )}
      </Few>
      {orders.length > 0 && (
        <Text variant="detail">Rounded up, and enough to cut each panel with no join.</Text>
      )}
      <Few title="No roll yet" items={withoutRoll}>
        {(job) => (
          <Row chevron title={job.name} onPress={() => openProject(job.id)}>
            <Text variant="detail">{withoutRollDetail(job, system)}</Text>
          </Row>
        )}
      </Few>
      <Few title="Move to another roll" items={moves}>
        {({ projectId, projectName, shortRoll, spareRoll, length, isOtherLot }) => (
          <Row chevron title={projectName} onPress={() => openProject(projectId)}>
            <Text variant="detail">
              {`Short on ${shortRoll}. Take ${formatNeed(length, system)} from ${spareRoll}.`}
            </Text>
            {isOtherLot && (
              <Text variant="label" color="warning">
                That is another dye lot
              </Text>
            )}
          </Row>
        )}
      </Few>
      <Few title="Running low" items={low}>
        {(cloth) => (
          <Row
            chevron
            title={upperFirst(cloth.name)}
            leading={<Swatch color={cloth.color} size={28} />}
            onPress={() => openRoll(cloth.rollId)}
          >
            <Text variant="detail">{lowDetail(cloth, system)}</Text>
          </Row>
        )}
      </Few>
    </>
  );
}

function ShareButton({ list }: { list: OrderList }) {
  const [{ system }, today, toast] = [useUnits(), useToday(), useToast()];
  const loft = useLoft();
  const share = () =>
    outletOf(loft)
      .shareText('Cloth to order', orderText(list, today, system))
      .then(
        (how) => how === 'copied' && toast.show({ message: 'List copied. Paste it into a message' }),
        () => toast.show({ message: "Couldn't share the list, try again", tone: 'danger' }),
      );
  return <Button label="Share list" icon="export" onPress={share} />;
}

export const OrdersScreen = observer(function OrdersScreen() {
  const loft = useLoft();
  const live = useWatched(useMemo(() => liveOrderList(loft), [loft]));
  const list = live.value;
  const footer = list && list.orders.length + list.low.length + list.withoutRoll.length > 0 && (
    <ShareButton list={list} />
  );
  return (
    <Screen title="Cloth to order" back typing={false} footer={footer}>
      {live.failed ? <ReadFailure live={live} /> : list && <Contents {...list} />}
    </Screen>
  );
});
