import type { ReactNode } from 'react'
import { Action, Group, type DeviceProps } from './controls'

/** The notification drawer and the share sheet. */
export function PhoneOutputs({ device }: DeviceProps): ReactNode {
  const { drawer, exportFile } = device.phone
  const notifications = [...drawer.visibleNotifications.values()]
  const sharedFile = exportFile.sharedFiles.at(-1)
  return (
    <Group title="Notifications">
      {notifications.length === 0 && <p>None.</p>}
      {notifications.map(({ id, title, body, channelId, buttons }) => (
        <article key={id} className="notification">
          <h3>
            {title} {channelId === 'alerts' && <small>with sound</small>}
          </h3>
          <p>{body}</p>
          <Action title="Tap" run={() => device.pressNotification(id)} />
          {buttons.map((button) => (
            <Action
              key={button.title}
              title={button.title}
              run={() => device.pressNotification(id, button.title)}
            />
          ))}
        </article>
      ))}
      {sharedFile && (
        <a
          download={sharedFile.fileName}
          href={`data:text/csv,${encodeURIComponent(sharedFile.text)}`}
        >
          Shared: {sharedFile.fileName}
        </a>
      )}
    </Group>
  )
}
