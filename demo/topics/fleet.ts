import type { Machine, MachineCategory } from '@rigyard/core';
import type { Topic } from '../demo';

type Kind = [
  count: number,
  type: string,
  category: MachineCategory,
  make: string,
  model: string,
  dollarsADay: number,
];

const FLEET: Kind[] = [
  [5, 'Mini excavator', 'excavator', 'Kubota', 'KX040-4', 325],
  [3, 'Micro excavator', 'excavator', 'Bobcat', 'E20', 240],
  [3, 'Midi excavator', 'excavator', 'Takeuchi', 'TB290', 480],
  [2, 'Crawler excavator', 'excavator', 'Caterpillar', '320', 890],
  [5, 'Skid steer', 'loader', 'Bobcat', 'S66', 260],
  [4, 'Track loader', 'loader', 'Caterpillar', '259D3', 340],
  [2, 'Backhoe', 'loader', 'John Deere', '310L', 395],
  [1, 'Wheel loader', 'loader', 'Volvo', 'L60H', 720],
  [2, 'Carry deck crane', 'crane', 'Broderson', 'IC-80', 610],
  [2, 'Dump truck', 'truck', 'Ford', 'F-750', 420],
  [1, 'Water truck', 'truck', 'Freightliner', 'M2 106', 450],
  [4, 'Towable generator', 'generator', 'Multiquip', 'DCA45', 210],
  [3, 'Air compressor', 'compressor', 'Atlas Copco', 'XAS 188', 145],
  [2, 'Telehandler', 'other', 'JLG', '742', 520],
  [4, 'Scissor lift', 'other', 'Genie', 'GS-1930', 125],
  [2, 'Roller', 'other', 'Bomag', 'BW 120', 275],
];

const DEPOTS = [
  { locationText: 'Des Moines, IA', pin: { latitude: 41.6, longitude: -93.609 } },
  { locationText: 'Ames, IA', pin: { latitude: 42.035, longitude: -93.62 } },
];

export const fleet: Topic = async (demo) => {
  for (const [count, type, category, make, model, dollarsADay] of FLEET) {
    for (let made = 0; made < count; made++) {
      const unit = 101 + demo.machines.length;
      const machine = await demo.staff.owner.post<Machine>(`${demo.yard}/machines`, {
        name: `${make} ${model}`,
        unitNumber: String(unit),
        typeName: type,
        description: `${type}, serviced every 250 hours. Comes fuelled, with its manual.`,
        purchasePrice: dollarsADay * demo.between(130, 190) * 100,
        category,
        make,
        model,
        year: Number(demo.today.slice(0, 4)) - demo.between(1, 6),
        serial: `${make.slice(0, 3).toUpperCase()}${demo.between(100_000, 999_999)}`,
        hourMeter: demo.between(200, 3200),
        dailyRate: dollarsADay * 100,
        weeklyRate: dollarsADay * 300,
        monthlyRate: dollarsADay * 800,
        deposit: dollarsADay > 400 ? 100_000 : 25_000,
        listed: unit % 9 !== 0,
        ...demo.pick(DEPOTS),
      });
      demo.machines.push(machine);
    }
  }
};
